import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCredits } from '../../api/credits';
import { getErrorText } from '../../api/errorText';
import { isApiError } from '../../api/errors';
import { useLovedOne } from '../../api/lovedOnes';
import { useQuote, useScheduleOptions } from '../../api/schedule';
import type { CreditKind, LovedOne, Memory, ScheduleOption } from '../../api/types';
import { Button, Hint, Notice, RequestError, Sheet } from '../../components';
import type { Schedule } from '../drafts/draft';
import { BirthdayNotice } from './BirthdayNotice';
import { CustomDateFields } from './CustomDateFields';
import { describeRoute } from './describeSchedule';
import { OptionGrid, OptionGridSkeleton } from './OptionGrid';
import { ScheduleSummary } from './ScheduleSummary';

/** A longer name would push the options down. The summary still shows it. */
const MAX_TITLE_NAME_LENGTH = 24;

interface ScheduleSheetProps {
  visible: boolean;
  lovedOneId: string | undefined;
  timeZone: string;
  /** The chosen date. Without one, the `occasion` or the first option is preselected. */
  localDateTime: string | undefined;
  occasion?: ScheduleOption['kind'];
  /** The scheduled memory whose date is being changed. */
  movedMemory?: Memory;
  isConfirming?: boolean;
  /** The failure of the last `onConfirm`. */
  error?: Error | null;
  onChange(schedule: Schedule): void;
  /** Called only for a date that has a fitting credit. Otherwise the Store opens. */
  onConfirm(schedule: Schedule): void;
  onDismiss(): void;
}

interface ScheduleFormProps extends ScheduleSheetProps {
  lovedOne: LovedOne | undefined;
  onOpenStore(missingKind: CreditKind): void;
  onEditLovedOne(): void;
}

function ScheduleForm(props: ScheduleFormProps): ReactElement {
  const { lovedOneId, lovedOne, timeZone, movedMemory, occasion, onChange } = props;
  const { t } = useTranslation(['schedule', 'common']);
  const [isCustom, setIsCustom] = useState(false);
  const [preferredKind, setPreferredKind] = useState(occasion);
  const credits = useCredits();
  const optionsQuery = useScheduleOptions({ timeZone, lovedOneId });

  const options = optionsQuery.data?.options ?? [];
  const occasionOption = options.find(({ kind }) => kind === occasion);
  const localDateTime = props.localDateTime ?? (occasionOption ?? options[0])?.localDateTime;
  const schedule = localDateTime === undefined ? undefined : { localDateTime, timeZone };
  const quoteQuery = useQuote(schedule ? { ...schedule, memoryId: movedMemory?.id } : null);

  function renderFailure(error: unknown, retry: () => void): ReactElement {
    const isDateRefused = isApiError(error, 'date_too_soon', 'date_too_far');
    const action = isDateRefused ? undefined : { label: t('common:retry'), onPress: retry };
    return <Notice tone="danger" message={getErrorText(error)} action={action} />;
  }

  if (!optionsQuery.data || !schedule) {
    return optionsQuery.isError && !optionsQuery.isFetching ? (
      renderFailure(optionsQuery.error, optionsQuery.refetch)
    ) : (
      <OptionGridSkeleton />
    );
  }

  const quote = quoteQuery.isError ? undefined : quoteQuery.data;
  const isCreditMissing = quote?.creditKind === null && !quote.keepsCredit;
  const isCreditSwapped = movedMemory && quote && !quote.keepsCredit && !isCreditMissing;
  const confirmLabel = movedMemory ? t('move') : t('confirm');

  function confirmSchedule(chosenSchedule: Schedule): void {
    onChange(chosenSchedule);
    if (isCreditMissing) {
      props.onOpenStore(quote.range);
    } else {
      props.onConfirm(chosenSchedule);
    }
  }

  return (
    <>
      {occasion && !occasionOption && lovedOne && !isCustom && (
        <BirthdayNotice occasion={occasion} lovedOne={lovedOne} onEdit={props.onEditLovedOne} />
      )}
      {isCustom ? (
        <CustomDateFields
          localDateTime={schedule.localDateTime}
          bounds={optionsQuery.data}
          onChange={(value) => onChange({ localDateTime: value, timeZone })}
          onShowOptions={() => setIsCustom(false)}
        />
      ) : (
        <OptionGrid
          options={options}
          localDateTime={schedule.localDateTime}
          preferredKind={preferredKind}
          onSelect={(option) => {
            setPreferredKind(option.kind);
            onChange({ localDateTime: option.localDateTime, timeZone });
          }}
          onSelectCustom={() => setIsCustom(true)}
        />
      )}
      <ScheduleSummary
        schedule={schedule}
        quote={quote}
        isLoading={quoteQuery.isPending}
        credits={credits.data}
        onChangeTime={isCustom ? undefined : () => setIsCustom(true)}
      />
      {isCreditSwapped && (
        <Notice
          tone="accent"
          icon="swap-horizontal"
          message={t(quote.refundedKind ? 'credit.swap' : 'credit.swapExpired')}
        />
      )}
      {lovedOne && <Hint icon="people-outline" message={describeRoute(lovedOne)} />}
      {quoteQuery.isError && renderFailure(quoteQuery.error, quoteQuery.refetch)}
      <RequestError error={props.error ?? null} />
      <Button
        variant="accent"
        label={isCreditMissing ? t('continueToStore') : confirmLabel}
        disabled={!quote || schedule.localDateTime === movedMemory?.localDateTime}
        loading={props.isConfirming}
        onPress={() => confirmSchedule(schedule)}
      />
    </>
  );
}

/**
 * Chooses a delivery date from the server's options and quotes. It hides while another screen is
 * on top, so that it returns with the same date and a fresh quote after a visit to the Store.
 */
export function ScheduleSheet(props: ScheduleSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const lovedOne = useLovedOne(props.lovedOneId).data ?? undefined;
  const name = lovedOne?.name;

  return (
    <Sheet
      visible={props.visible && isFocused}
      title={
        name && name.length <= MAX_TITLE_NAME_LENGTH ? t('title', { name }) : t('titleWithoutName')
      }
      onDismiss={props.onDismiss}
    >
      <ScheduleForm
        {...props}
        lovedOne={lovedOne}
        onOpenStore={(missingKind) => navigation.navigate('StoreModal', { missingKind })}
        onEditLovedOne={() => navigation.navigate('LovedOneEdit', { lovedOneId: props.lovedOneId })}
      />
    </Sheet>
  );
}
