/** About what two lines of a rack cell hold. */
const MAX_SHORT_NAME_LENGTH = 16;

/** A transgene such as `Tg(fli1:EGFP)y1`; the group is the construct, with one level of nesting. */
const CONSTRUCT_PATTERN = /^(?:Tg|TgBAC|Tg\d|Et|Gt)?\s*\(((?:[^()]|\([^()]*\))+)\)(.*)$/i;

/** The promoter's length in kilobases: `-4.9` before its gene, or `(7.2)` after it. */
const PROMOTER_LENGTH_PATTERN = /^[-–−][\d.]+|\([\d.]+\)/g;

/** The fluorescent proteins, sensors and drivers by which people call a line. */
const REPORTER_PATTERN = /fp|cherry|tomato|dsred|citrine|cerulean|kaede|camp|gal4|kalta/i;

/** Returns `elavl3:GCaMP6s` for `elavl3:H2B-GCaMP6s`. A cassette that fits keeps all its parts. */
function shortenCassette(cassette: string): string {
  const text = cassette.replace(PROMOTER_LENGTH_PATTERN, '').trim();
  if (text.length <= MAX_SHORT_NAME_LENGTH) return text;
  const [promoter, product = ''] = text.split(':');
  const reporter = product.split('-').find((part) => REPORTER_PATTERN.test(part));
  return reporter ? `${promoter}:${reporter.trim()}` : text;
}

/** Returns `fli1:EGFP` for `Tg(fli1:EGFP)y1`. A trailing `+` stands for further constructs or alleles. */
export function getShortStrainName(name: string): string {
  const [, construct, remainder = ''] = CONSTRUCT_PATTERN.exec(name) ?? [];
  if (construct) {
    const [cassette = construct, ...otherCassettes] = construct.split(/[,;]/);
    const hasOtherParts = otherCassettes.length > 0 || /[;/(]/.test(remainder);
    return shortenCassette(cassette) + (hasOtherParts ? ' +' : '');
  }

  // A space for the superscript mark lets the allele wrap onto the second line.
  const text = name.replaceAll('^', ' ');
  const [firstLocus, ...otherLoci] = text.split(';');
  return text.length > MAX_SHORT_NAME_LENGTH && otherLoci.length > 0 ? `${firstLocus} +` : text;
}
