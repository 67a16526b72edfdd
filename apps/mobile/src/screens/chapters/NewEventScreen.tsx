import type { ReactElement } from 'react';
import { EventEditor } from '../../components/chapters/EventEditor';
import type { ScreenProps } from '../../types/navigation';

export function NewEventScreen({ route }: ScreenProps<'NewEvent'>): ReactElement {
  return <EventEditor chapterId={route.params.chapterId} />;
}
