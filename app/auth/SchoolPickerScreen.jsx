import { Porch } from '@/components/auth/Porch';
import { SchoolChoices } from '@/components/auth/SchoolChoices';
import { TextButton } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';

export function SchoolPickerScreen() {
  const { session } = useServices();
  return (
    <Porch title="Choose a school" text="You can switch later in Settings.">
      <SchoolChoices />
      <TextButton snug title="Sign out" onPress={session.signOut} />
    </Porch>
  );
}
