import { type Href, router, useNavigation } from 'expo-router';

/** The returned function opens Active Walk, or returns to it if it is already open. */
export function useNavigateToWalk(): (challengeId: string) => void {
  const navigation = useNavigation();

  return (challengeId) => {
    const routes = navigation.getState()?.routes ?? [];
    const href: Href = `/walk/${challengeId}`;
    if (routes.some((route) => route.name === 'walk/[challengeId]'))
      router.dismissTo(href);
    else router.navigate(href);
  };
}
