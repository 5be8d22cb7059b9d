import {
  MAX_NAME_LENGTH,
  MAX_STRAIN_TERM_COUNT,
  nameSchema,
  notesSchema,
  strainTermsSchema,
  type Strain,
} from '@tankside/domain/model';
import { createStrain, editStrain, findSimilarStrain } from '@tankside/domain/strains';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import {
  CodeEntry,
  Field,
  FormPage,
  isFormEditing,
  pickChangedValues,
  TextEntry,
  useSaveForm,
} from '@/components/form';
import { pickReplacedValues, useUndoAction } from '@/components/lab';
import { Grid, Notice, Panel, useFeedback } from '@/components/ui';
import { useLabState, useRunCommand } from '@/hooks';
import { useLabNavigation, type ScreenProps } from '@/navigation/routes';
import { useLayout } from '@/theme';

import { STRAIN_ERROR_MESSAGES } from '../services/errorMessages';

/** One term per line, since a term can contain commas and semicolons. */
const termLinesSchema = z
  .string()
  .transform((text) => text.split('\n').map((line) => line.trim()))
  .transform((lines) => [...new Set(lines)].filter((line) => line !== ''))
  .refine((terms) => strainTermsSchema.safeParse(terms).success, {
    error: `Use at most ${MAX_STRAIN_TERM_COUNT} lines of ${MAX_NAME_LENGTH} characters`,
  });

const schema = z.object({
  name: nameSchema,
  alleles: termLinesSchema,
  aliases: termLinesSchema,
  genotype: notesSchema,
  description: notesSchema,
});

export function StrainFormScreen({ route, navigation }: ScreenProps<'StrainForm'>) {
  const state = useLabState();
  const [strain] = useState(() => state.strain.get(route.params?.strainId));
  const columnCount = useLayout().isPhone ? 1 : 2;
  const runCommand = useRunCommand();
  const createUndoAction = useUndoAction();
  const { showSnackbar } = useFeedback();

  const form = useSaveForm({
    schema,
    defaultValues: {
      name: strain?.name ?? '',
      alleles: strain?.alleles.join('\n') ?? '',
      aliases: strain?.aliases.join('\n') ?? '',
      genotype: strain?.genotype ?? '',
      description: strain?.description ?? '',
    },
    save: (values) =>
      strain
        ? runCommand(editStrain, { strainId: strain.id, ...pickChangedValues(strain, values) })
        : runCommand(createStrain, values),
    errorMessages: STRAIN_ERROR_MESSAGES,
    onSaved: ({ strainId }, values) => {
      if (!strain) {
        navigation.replace('StrainDetail', { strainId });
        showSnackbar('Strain created');
        return;
      }
      navigation.goBack();
      const undoInput = { strainId, ...pickReplacedValues(strain, values) };
      showSnackbar('Strain saved', createUndoAction(editStrain, undoInput, STRAIN_ERROR_MESSAGES));
    },
  });
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const similarStrain = findSimilarStrain(state, name, strain?.id);

  return (
    <FormPage
      form={form}
      title={strain ? 'Edit strain' : 'New strain'}
      subtitle={strain?.name}
      submitLabel={strain ? 'Save' : 'Create strain'}
    >
      <Panel>
        <Field control={control} name="name">
          {(field) => <CodeEntry {...field} label="Name" placeholder="Tg(fli1:EGFP)y1" />}
        </Field>
        {similarStrain && isFormEditing(form) && <SimilarStrainNotice strain={similarStrain} />}
        <Grid columnCount={columnCount}>
          <Field control={control} name="alleles">
            {(field) => <CodeEntry {...field} label="Alleles" hint="One per line" multiline />}
          </Field>
          <Field control={control} name="aliases">
            {(field) => <CodeEntry {...field} label="Aliases" hint="One per line" multiline />}
          </Field>
        </Grid>
        <Field control={control} name="genotype">
          {(field) => <CodeEntry {...field} label="Genotype" />}
        </Field>
        <Field control={control} name="description">
          {(field) => <TextEntry {...field} label="Description" multiline />}
        </Field>
      </Panel>
    </FormPage>
  );
}

function SimilarStrainNotice({ strain }: { strain: Strain }) {
  const navigation = useLabNavigation();
  return (
    <Notice
      tone="warning"
      message={`This is already listed as ${strain.name}.`}
      action={{
        label: 'Open that strain',
        onPress: () => navigation.push('StrainDetail', { strainId: strain.id }),
      }}
    />
  );
}
