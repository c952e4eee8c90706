import { useState } from 'react';
import { Platform } from 'react-native';
import { color } from '@/constants/theme';
import { useBrief } from '@/hooks/useClassroom';
import { useSheet } from '@/hooks/useSheet';
import { Button, IconButton } from '../Button';
import { Problem } from '../forms/Field';
import { ChoiceRow } from '../Row';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';

function BriefSheet({ profile, onClose }) {
  const [names, setNames] = useState(false);
  const { share, busy, problem } = useBrief(profile, onClose);
  const title = Platform.OS === 'web' ? 'Download the brief' : 'Share the brief';
  return (
    <Sheet
      title="One-page brief"
      onClose={onClose}
      footer={
        <Button
          grows
          needsConnection
          icon="document-outline"
          title={title}
          busy={busy}
          onPress={() => share(names)}
        />
      }
    >
      <Text>
        A PDF of {profile.classroom.name}’s growth, skills, strategies and fidelity, for a meeting
        with the teacher.
      </Text>
      <ChoiceRow
        role="checkbox"
        title="Include children’s names"
        subtitle="Leave this off if the page may be seen by others."
        chosen={names}
        onPress={() => setNames(!names)}
      />
      <Problem text={problem} />
    </Sheet>
  );
}

export function ShareBrief({ profile }) {
  const [sheet, open] = useSheet();
  return (
    <>
      <IconButton
        needsConnection
        icon="share-outline"
        label="Share a one-page brief"
        color={color.white}
        onPress={() => open(<BriefSheet profile={profile} />)}
      />
      {sheet}
    </>
  );
}
