import { useSyncExternalStore, type ReactElement } from 'react';
import { useSessionControl } from './api/SessionProvider';
import { ClassListPage } from './features/classes/ClassListPage';
import { ClassPage } from './features/classes/ClassPage';
import { JoinLinkPage } from './features/classes/JoinLinkPage';
import { SignInPage } from './features/session/SignInPage';

function subscribeToHash(listener: () => void): () => void {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** Routes #/join/CODE and #/classes/CLASS_ID/SECTION/ITEM_ID. Any other address lists the classes. */
export function App(): ReactElement {
  const { session } = useSessionControl();
  const hash = useSyncExternalStore(subscribeToHash, () => location.hash);
  const [, routeName, id, section, itemId] = hash.split('/');

  if (routeName === 'join' && id) return <JoinLinkPage code={id} />;
  if (!session) return <SignInPage />;
  if (routeName === 'classes' && id) return <ClassPage key={id} classId={id} section={section} itemId={itemId} />;
  return <ClassListPage />;
}
