import { DOCUMENT_TEMPLATES, type DocumentTemplate } from '@tankside/domain/protocols';
import { useState } from 'react';

import { ListRow, MenuSheet } from '@/components/ui';

import { KIND_APPEARANCES } from '../services/protocolText';

export function TemplateRow({ onPick }: { onPick: (template: DocumentTemplate) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        variant="card"
        icon="copy-outline"
        title="Start from a template"
        subtitle="Health check, water testing, spawning or quarantine"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title="Templates"
          subtitle="Adapt the text to your facility’s approved practice"
          actions={DOCUMENT_TEMPLATES.map((template) => ({
            label: template.title,
            description: template.summary,
            icon: KIND_APPEARANCES[template.kind].icon,
            onPress: () => onPick(template),
          }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
