import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { InputError, listChoices, type InputProps } from '@/components/form';
import {
  IconAction,
  Panel,
  Row,
  SegmentPicker,
  TextBox,
  Touchable,
  Typography,
} from '@/components/ui';
import { colors, radii, sizes } from '@/theme';

import {
  createInlineFormat,
  createLineFormat,
  insertLink,
  type MarkdownFormat,
  type TextSelection,
} from '../services/markdownFormats';
import { MarkdownView } from './MarkdownView';

/** Of the window's height. A fixed height keeps the toolbar in view while a long text scrolls. */
const TEXT_BOX_HEIGHT_RATIO = 1 / 3;

const MODES = listChoices({ write: 'Write', preview: 'Preview' });

const GLYPH_BUTTONS = [
  { label: 'Heading', glyph: 'H', fontStyle: 'normal', format: createLineFormat(() => '## ') },
  { label: 'Bold', glyph: 'B', fontStyle: 'normal', format: createInlineFormat('**', 'bold') },
  { label: 'Italic', glyph: 'I', fontStyle: 'italic', format: createInlineFormat('_', 'italic') },
  {
    label: 'Numbered list',
    glyph: '1.',
    fontStyle: 'normal',
    format: createLineFormat((lineIndex) => `${lineIndex + 1}. `),
  },
] as const;

const ICON_BUTTONS = [
  { label: 'Bulleted list', icon: 'list', format: createLineFormat(() => '- ') },
  { label: 'Link', icon: 'link', format: insertLink },
] as const;

export function MarkdownEditor({ label, value, onChange, error }: InputProps<string>) {
  const { height: windowHeight } = useWindowDimensions();
  const [mode, setMode] = useState<'write' | 'preview'>('write');
  const selectionRef = useRef<TextSelection>(null);
  // Set only by the toolbar: a selection that is always controlled makes the cursor jump on Android.
  const [requestedSelection, setRequestedSelection] = useState<TextSelection>();

  function applyFormat(format: MarkdownFormat) {
    const selection = selectionRef.current ?? { start: value.length, end: value.length };
    const edited = format({ text: value, selection });
    selectionRef.current = edited.selection;
    setRequestedSelection(edited.selection);
    onChange(edited.text);
  }

  return (
    <Panel
      title={label}
      accessory={
        <SegmentPicker label="Editor mode" choices={MODES} value={mode} onChange={setMode} />
      }
    >
      {mode === 'write' && (
        <>
          <Toolbar onFormat={applyFormat} />
          <TextBox
            aria-label={label}
            multiline
            placeholder="Write the steps here"
            value={value}
            error={error !== undefined}
            selection={requestedSelection}
            onChangeText={(text) => {
              setRequestedSelection(undefined);
              onChange(text);
            }}
            onSelectionChange={({ nativeEvent }) => {
              selectionRef.current = nativeEvent.selection;
              setRequestedSelection(undefined);
            }}
            style={{ height: windowHeight * TEXT_BOX_HEIGHT_RATIO }}
          />
        </>
      )}
      {mode === 'preview' && (
        <MarkdownView markdown={value.trim() || '_Nothing to preview yet._'} />
      )}
      {error !== undefined && <InputError message={error} />}
    </Panel>
  );
}

function Toolbar({ onFormat }: { onFormat: (format: MarkdownFormat) => void }) {
  return (
    <Row role="toolbar" aria-label="Formatting" gap="xs" wrap style={styles.toolbar}>
      {GLYPH_BUTTONS.map(({ label, glyph, fontStyle, format }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => onFormat(format)}
          style={styles.button}
        >
          <Typography variant="heading" color="secondary" style={{ fontStyle, fontWeight: '700' }}>
            {glyph}
          </Typography>
        </Touchable>
      ))}
      {ICON_BUTTONS.map(({ label, icon, format }) => (
        <IconAction key={label} label={label} icon={icon} onPress={() => onFormat(format)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { borderRadius: radii.input, backgroundColor: colors.subtle },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
