import type { DemoProtocolName } from './animalProtocols';

type StrainRow = [name: string, alleles: string[], aliases: string[], description: string];

/** The strains that are kept under each protocol. */
const STRAIN_ROWS: Record<DemoProtocolName, StrainRow[]> = {
  colony: [
    ['AB', [], ['wild type AB'], 'Wild type from Oregon. The background of most lines here.'],
    ['TU', [], ['Tübingen'], 'Wild type of the reference genome.'],
    [
      'TL',
      ['gja5b t1', 'kcnh2a dt2'],
      ['Tüpfel long fin'],
      'Spotted, long-finned wild type. Gives large clutches.',
    ],
    ['WIK', [], ['Wild India Kolkata'], 'Polymorphic wild type for mapping crosses.'],
    [
      'casper',
      ['mitfa w2', 'mpv17 a9'],
      ['transparent'],
      'No melanophores or iridophores, so adults stay transparent.',
    ],
    ['nacre', ['mitfa w2'], ['mitfa'], 'No body melanophores; the eyes are pigmented.'],
    ['golden', ['slc24a5 b1'], ['gol'], 'Pale stripes and delayed pigmentation.'],
    ['albino', ['slc45a2 b4'], ['alb'], "No melanin. Keep away from the top shelf's light."],
    [
      'Tg(-3.5ubb:loxP-EGFP-loxP-mCherry)',
      ['cz1701Tg'],
      ['ubi:Switch'],
      'Ubiquitous Cre reporter: green before recombination, red after.',
    ],
    ['Tg(actb2:EGFP)', [], ['β-actin:GFP'], 'Ubiquitous GFP, for transplant donors.'],
  ],
  heart: [
    ['Tg(fli1:EGFP)', ['y1Tg'], ['fli1a:GFP'], 'Endothelium and cranial neural crest.'],
    ['Tg(kdrl:EGFP)', ['s843Tg'], ['flk1:GFP'], 'Blood vessels and endocardium.'],
    [
      'Tg(myl7:EGFP)',
      ['twu34Tg'],
      ['cmlc2:GFP'],
      'Cardiomyocytes. Screen for a green heart at 48 hpf.',
    ],
    ['Tg(gata1a:DsRed)', ['sd2Tg'], ['gata1:DsRed'], 'Red blood cells.'],
    ['Tg(mpx:GFP)', ['i114Tg'], ['mpo:GFP'], 'Neutrophils.'],
    ['Tg(mpeg1:EGFP)', ['gl22Tg'], ['mpeg1.1:GFP'], 'Macrophages and microglia.'],
    [
      'cloche',
      ['npas4l m39'],
      ['clo'],
      'Homozygotes lack endothelium and blood. Keep as carriers.',
    ],
    [
      'silent heart',
      ['tnnt2a b109'],
      ['sih'],
      'The heart of homozygotes does not beat. Keep as carriers.',
    ],
    [
      'Tg(kdrl:Hsa.HRAS-mCherry); Tg(myl7:EGFP); Tg(gata1a:DsRed); mitfa (w2)',
      ['s896Tg', 'twu34Tg', 'sd2Tg', 'mitfa w2'],
      ['triple heart reporter'],
      'Vessels, heart muscle and blood in one pigment-free fish.',
    ],
  ],
  neural: [
    ['Tg(elavl3:GCaMP6s)', ['jf4Tg'], ['HuC:GCaMP6s'], 'Pan-neuronal calcium indicator.'],
    [
      'Tg(elavl3:H2B-GCaMP6f)',
      ['jf7Tg'],
      ['HuC:H2B-GCaMP6f'],
      'Nuclear calcium indicator for whole-brain imaging.',
    ],
    ['Tg(isl1:GFP)', ['rw0Tg'], ['islet1:GFP'], 'Cranial motor neurons.'],
    ['Tg(olig2:EGFP)', ['vu12Tg'], [], 'Motor neuron progenitors and oligodendrocytes.'],
    ['Tg(gfap:GFP)', ['mi2001Tg'], [], 'Radial glia and Müller glia.'],
    ['Tg(sox10:mRFP)', ['vu234Tg'], [], 'Neural crest and myelinating glia.'],
    ['Tg(mnx1:GFP)', ['ml2Tg'], ['hb9:GFP'], 'Spinal motor neurons.'],
    [
      'Tg(UAS-E1B:Kaede)',
      ['s1999tTg'],
      ['UAS:Kaede'],
      'Photoconvertible Gal4 reporter. Raise embryos in the dark.',
    ],
  ],
  tumour: [
    [
      'tp53 M214K',
      ['tp53 zdf1'],
      ['p53'],
      'Develops nerve sheath tumours from 8 months. Check weekly for masses.',
    ],
    ['ptenb', ['ptenb hu1435'], [], 'Homozygotes are viable and can develop eye tumours.'],
    ['apc', ['apc hu745'], ['apc mcr'], 'Homozygous lethal. Carriers develop intestinal tumours.'],
  ],
};

export const DEMO_STRAINS = Object.entries(STRAIN_ROWS).flatMap(([protocolName, rows]) =>
  rows.map(([name, alleles, aliases, description]) => ({
    protocolName: protocolName as DemoProtocolName,
    name,
    alleles,
    aliases,
    description,
  })),
);

export type DemoStrain = (typeof DEMO_STRAINS)[number];
