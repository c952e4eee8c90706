import { useNavigation } from '@react-navigation/native';
import { useLayout } from '@/hooks/useLayout';
import { AskFirst } from '../AskFirst';
import { NotLoaded } from '../states/Loaded';
import { Tag } from '../Tag';
import { Page } from './Page';

/** A page that keeps a draft, so closing it loses nothing. It shows `waitingFor`'s state until that read is in. */
export function FormPage({ draft, waitingFor, actions, children, ...page }) {
  const navigation = useNavigation();
  const { narrow } = useLayout();
  const waits = waitingFor && !draft.changed;
  function discard() {
    navigation.goBack();
    draft.discard();
  }
  return (
    <Page
      {...page}
      closes
      actions={!waits && actions}
      corner={draft.isSaved && <Tag tone="green" text={narrow ? 'Saved' : 'Draft saved'} />}
    >
      {waits ? <NotLoaded read={waitingFor} /> : children}
      {draft.changed && (
        <AskFirst
          title="Discard draft"
          question="Discard this draft?"
          warning="What you entered here will be lost."
          onConfirm={discard}
        />
      )}
    </Page>
  );
}
