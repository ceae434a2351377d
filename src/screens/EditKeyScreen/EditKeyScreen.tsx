import {KeyEditor} from '@/components/profile/KeyEditor';
import {ProfileEditorPage} from '@/components/profile/ProfileEditorPage';

export function EditKeyScreen() {
  return (
    <ProfileEditorPage section="key">
      <KeyEditor />
    </ProfileEditorPage>
  );
}
