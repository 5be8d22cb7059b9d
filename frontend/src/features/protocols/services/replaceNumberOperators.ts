/** A code block, a code span or a URL. `split` returns each match at an odd index. */
const LITERAL_TEXT_PATTERN = /(```[^`]*```|`[^`\n]+`|(?:https?:\/\/|mailto:|www\.)[^\s)|]+)/i;

/** Markdown would take the marks in `5*3*2` and `5~10~15` for formatting, and show `532`. */
export function replaceNumberOperators(markdown: string): string {
  return markdown
    .split(LITERAL_TEXT_PATTERN)
    .map((text, index) =>
      index % 2 === 1 ? text : text.replace(/(\d)\*(?=\d)/g, '$1×').replace(/(\d)~(?=\d)/g, '$1–'),
    )
    .join('');
}
