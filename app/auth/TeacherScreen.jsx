import { Porch } from '@/components/auth/Porch';
import { Button } from '@/components/Button';
import { useServices } from '@/contexts/ServicesContext';

export function TeacherScreen() {
  const { session } = useServices();
  return (
    <Porch
      title="For principals and coaches"
      text="You’re signed in as a teacher. Requests, reminders and absences reach your principal from your school’s app for teachers."
    >
      <Button title="Sign out" onPress={session.signOut} />
    </Porch>
  );
}
