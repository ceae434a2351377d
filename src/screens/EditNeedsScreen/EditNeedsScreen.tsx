import {NeedsEditor} from '@/components/profile/NeedsEditor';
import {ProfileEditorPage} from '@/components/profile/ProfileEditorPage';

export function EditNeedsScreen() {
  return (
    <ProfileEditorPage section="needs">
      <NeedsEditor />
    </ProfileEditorPage>
  );
}
