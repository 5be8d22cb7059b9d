import { DOCUMENT_TEMPLATES, saveProtocol } from '@tankside/domain/protocols';

import type { DemoStep } from '../DemoLabBuilder';

export const scheduleDocuments: DemoStep = (builder, random) => {
  const { lab } = builder;
  for (const { title, kind, body } of DOCUMENT_TEMPLATES) {
    builder.scheduleAction({ daysAgo: random.drawInteger(20, 300), hour: 15 }, () => {
      lab.runCommand(saveProtocol, { title, kind, body }, lab.manager);
    });
  }
};
