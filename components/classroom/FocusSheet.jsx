import { suggestedReviewDate } from '@transom/domain/focus';
import { useState } from 'react';
import { ROUTES } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useSchoolClock } from '@/hooks/useSchoolClock';
import { Button } from '../Button';
import { DateField } from '../forms/DateField';
import { Notice } from '../Panel';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

export function FocusSheet({ strategy: { title, topic }, profile: { classroom, focus }, onClose }) {
  const { today } = useSchoolClock();
  const [reviewOn, setReviewOn] = useState(suggestedReviewDate(today));
  const pin = useAction({
    path: ROUTES.focuses.list(),
    done: 'Focus set.',
    onDone: onClose,
    inline: true,
  });
  const confirm = (
    <Button
      grows
      needsConnection
      title={focus ? 'Replace the focus' : 'Set the focus'}
      busy={pin.busy}
      onPress={() => pin.run({ classroomId: classroom.id, title, topic, reviewOn })}
    />
  );
  return (
    <Sheet title="Make this the focus" subtitle={title} footer={confirm} onClose={onClose}>
      <Text>
        It stays near the top of {classroom.name}’s profile, and each walkthrough asks whether you
        saw it.
      </Text>
      {focus && (
        <Notice tone="amber" text={`This ends the present focus, “${focus.strategy.title}”.`} />
      )}
      <DateField label="Review on" value={reviewOn} onChange={setReviewOn} problem={pin.problem} />
    </Sheet>
  );
}
