import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, RowGroup, SectionLabel, Sheet, Text } from '../../../components';
import type { ContactPrefill } from '../../../navigation/routes';
import type { ContactChoices } from './contactChoices';

const NUMBER_NOTES = {
  european: undefined,
  nonEuropean: 'picker.notEuropean',
  labeledMobile: 'picker.notMobile',
  other: 'picker.notMobile',
} as const;

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onPress: () => void;
}

function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  return (
    <Row
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={null}
      leading={
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'primary' : 'outline'}
        />
      }
    />
  );
}

interface ContactChoiceSheetProps {
  choices: ContactChoices;
  onPick: (prefill: ContactPrefill) => void;
  onDismiss: () => void;
}

export function ContactChoiceSheet({
  choices,
  onPick,
  onDismiss,
}: ContactChoiceSheetProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const [prefill, setPrefill] = useState(choices.prefill);
  return (
    <Sheet visible title={prefill.name || t('picker.title')} onDismiss={onDismiss}>
      <Text color="textMuted">{t('picker.chooseMessage')}</Text>
      {choices.emails.length > 0 && (
        <>
          <SectionLabel title={t('form.email')} />
          <RowGroup>
            {choices.emails.map((email) => (
              <ChoiceRow
                key={email}
                title={email}
                isSelected={email === prefill.email}
                onPress={() => setPrefill({ ...prefill, email })}
              />
            ))}
          </RowGroup>
        </>
      )}
      {choices.numbers.length > 0 && (
        <>
          <SectionLabel title={t('form.mobile')} />
          <RowGroup>
            {choices.numbers.map(({ text, kind }) => {
              const note = NUMBER_NOTES[kind];
              return (
                <ChoiceRow
                  key={text}
                  title={text}
                  subtitle={note && t(note)}
                  isSelected={text === prefill.mobile}
                  onPress={() => setPrefill({ ...prefill, mobile: text })}
                />
              );
            })}
          </RowGroup>
        </>
      )}
      <Button label={t('common:continue')} onPress={() => onPick(prefill)} />
    </Sheet>
  );
}
