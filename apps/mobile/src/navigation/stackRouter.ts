import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import type { StackParams } from '../types/navigation';

type StackState = StackNavigationState<StackParams>;

function isReplacingCurrentScreen(state: StackState, action: NavigationAction): boolean {
  if (action.type !== 'NAVIGATE') return false;
  const { name, params } = action.payload as { name: string; params?: object };
  const currentRoute = state.routes[state.index];
  // The params of Tabs only select a tab.
  if (name === 'Tabs' || name !== currentRoute?.name) return false;
  return JSON.stringify(params) !== JSON.stringify(currentRoute.params);
}

/**
 * Makes `navigate` add a screen when it leads from one profile, project or chat to another. By default it reuses the
 * current screen, so Back skips the first one. `push` is no substitute: a double tap would add two screens.
 */
export function extendStackRouter<Action extends NavigationAction>(
  router: Router<StackState, Action>,
): Partial<Router<StackState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const appliedAction = isReplacingCurrentScreen(state, action) ? { ...action, type: 'PUSH' } : action;
      return router.getStateForAction(state, appliedAction, options);
    },
  };
}
