import type { ReactElement } from 'react';

import { useUser } from '../../api/account';
import type { ScheduleOption } from '../../api/types';
import { getDeviceTimeZone } from '../../i18n/format';
import { useDraftField, useDraftStore } from '../drafts/useDraftStore';
import { ScheduleSheet } from './ScheduleSheet';

interface DraftScheduleSheetProps {
  draftId: string;
  visible: boolean;
  occasion?: ScheduleOption['kind'];
  onConfirm(): void;
  onDismiss(): void;
}

/** The schedule sheet for a draft. The chosen date is saved in the draft. */
export function DraftScheduleSheet({ draftId, ...props }: DraftScheduleSheetProps): ReactElement {
  const store = useDraftStore();
  const lovedOneId = useDraftField(draftId, 'lovedOneId');
  const schedule = useDraftField(draftId, 'schedule');
  const { data: user } = useUser();

  return (
    <ScheduleSheet
      {...props}
      lovedOneId={lovedOneId}
      timeZone={user?.timeZone ?? getDeviceTimeZone()}
      localDateTime={schedule?.localDateTime}
      onChange={(nextSchedule) => store.update(draftId, { schedule: nextSchedule })}
    />
  );
}
