import type { ReactElement } from 'react';
import { MemberProfile } from '../../components/people/MemberProfile';
import type { ScreenProps } from '../../types/navigation';

export function ProfileScreen({ route }: ScreenProps<'Profile'>): ReactElement {
  return <MemberProfile userId={route.params.userId} />;
}
