import type { ReactElement } from 'react';
import { MemberProfile } from '../../components/people/MemberProfile';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useHandleOwnerId } from '../../hooks/useProfiles';
import { getVisibleData } from '../../lib/queryData';
import type { ScreenProps } from '../../types/navigation';

export function LinkedProfileScreen({ route }: ScreenProps<'LinkedProfile'>): ReactElement {
  const ownerQuery = useHandleOwnerId(route.params.handle);
  const userId = getVisibleData(ownerQuery);

  if (userId) return <MemberProfile key={userId} userId={userId} />;
  return <QueryStatusScreen title={`@${route.params.handle}`} query={ownerQuery} />;
}
