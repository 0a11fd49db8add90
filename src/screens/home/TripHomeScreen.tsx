import { HeroHeader } from '../../components/common/HeroHeader';
import { Logo } from '../../components/common/Logo';
import { Screen } from '../../components/common/Screen';

export function TripHomeScreen() {
  return (
    <Screen
      header={
        <HeroHeader backButton="none">
          <Logo />
        </HeroHeader>
      }
    />
  );
}
