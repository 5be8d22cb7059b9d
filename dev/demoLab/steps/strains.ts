import { createStrain } from '@tankside/domain/strains';

import { LAB_AGE_DAYS, type DemoStep } from '../DemoLabBuilder';
import { DEMO_STRAINS, type DemoStrain } from './strainCatalog';

export function isTransgenic(strain: DemoStrain): boolean {
  return strain.name.startsWith('Tg(');
}

function formatGenotype(strain: DemoStrain): string {
  const alleles = strain.alleles.join('; ');
  if (isTransgenic(strain) && strain.alleles.length <= 1) return `${strain.name}${alleles}`;
  return alleles || 'Wild type';
}

export const scheduleStrains: DemoStep = (builder) => {
  const { lab } = builder;
  builder.scheduleAction({ daysAgo: LAB_AGE_DAYS, hour: 10 }, () => {
    for (const strain of DEMO_STRAINS) {
      const { name, alleles, aliases, description } = strain;
      const genotype = formatGenotype(strain);
      lab.runCommand(createStrain, { name, alleles, aliases, description, genotype }, lab.manager);
    }
  });
};
