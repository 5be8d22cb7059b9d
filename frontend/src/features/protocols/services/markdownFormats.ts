export interface TextSelection {
  start: number;
  end: number;
}

export interface EditedText {
  text: string;
  selection: TextSelection;
}

export type MarkdownFormat = (edited: EditedText) => EditedText;

const LINE_PREFIX_PATTERN = /^(#{1,6} |[-*] |\d+\. |> )/;

/** Wraps the selection in `marker`, or removes the marker that surrounds it. */
export function createInlineFormat(marker: string, placeholder: string): MarkdownFormat {
  return ({ text, selection }) => {
    const { start, end } = trimSelection(text, selection);
    const before = text.slice(0, start);
    const selected = text.slice(start, end);
    const after = text.slice(end);
    if (before.endsWith(marker) && after.startsWith(marker))
      return joinParts(before.slice(0, -marker.length), selected, after.slice(marker.length));
    return joinParts(before + marker, selected || placeholder, marker + after);
  };
}

/** Gives each selected line its prefix, or removes the prefixes if every line has its own. */
export function createLineFormat(getPrefix: (lineIndex: number) => string): MarkdownFormat {
  return ({ text, selection }) => {
    const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
    const end = `${text}\n`.indexOf('\n', Math.min(selection.end, text.length));
    const lines = text.slice(start, end).split('\n');
    const isApplied = lines.every((line, index) => line.startsWith(getPrefix(index)));
    const formattedLines = lines.map(
      (line, index) => (isApplied ? '' : getPrefix(index)) + line.replace(LINE_PREFIX_PATTERN, ''),
    );
    return joinParts(text.slice(0, start) + formattedLines.join('\n'), '', text.slice(end));
  };
}

/** Makes the selection a link, and puts the cursor where its address goes. */
export function insertLink({ text, selection }: EditedText): EditedText {
  const label = text.slice(selection.start, selection.end) || 'link text';
  const before = `${text.slice(0, selection.start)}[${label}](https://`;
  return joinParts(before, '', `)${text.slice(selection.end)}`);
}

/** Markdown ignores a marker that has whitespace on its inner side. */
function trimSelection(text: string, { start, end }: TextSelection): TextSelection {
  const selected = text.slice(start, end);
  const trimmedStart = start + selected.length - selected.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selected.trim().length };
}

function joinParts(before: string, selected: string, after: string): EditedText {
  const start = before.length;
  return { text: before + selected + after, selection: { start, end: start + selected.length } };
}
