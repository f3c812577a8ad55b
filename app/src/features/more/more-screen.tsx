import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useCampus, useRuntime, useVerdict } from '../../data';
import { useSession } from '../../session';
import { useFeatures, useGo, useRouter } from '../../shell';
import type { MenuItem } from '../../shell/feature';
import { Button, Card, Row, Screen, Section, Text, toast } from '../../ui';
import { ProfileCard } from './profile-card';

const groups = { mine: 'Yours', campus: 'Campus', settings: 'Settings', help: 'Help' };

function HelpLinks(): ReactNode {
  const { links } = useRuntime().device;
  const { feedback, privacy } = useCampus().campus.links;
  return (
    <>
      {feedback && (
        <Row
          title="Feedback and support"
          icon={MessageSquare}
          external
          onPress={() => links.openPage(feedback)}
        />
      )}
      {privacy && (
        <Row title="Privacy policy" icon={ShieldCheck} external onPress={() => links.openPage(privacy)} />
      )}
    </>
  );
}

function MenuRow({
  screen,
  title,
  icon,
  useIsOffered = () => true,
}: MenuItem & { title: string }): ReactNode {
  const go = useGo();
  return useIsOffered() && <Row title={title} icon={icon} onPress={() => go(screen)} />;
}

export function MoreScreen(): ReactNode {
  const { session, device } = useRuntime();
  const { profile } = useSession();
  const { screens } = useRouter();
  const verdict = useVerdict();
  const menu = useFeatures()
    .flatMap((feature) => feature.menu ?? [])
    .flatMap((item) => {
      const screen = screens[item.screen];
      return screen && verdict(screen) === 'open' ? { ...item, title: screen.title } : [];
    });

  function signOut(): void {
    void session.signOut();
    toast.success('Signed out');
  }

  return (
    <Screen refreshable>
      <ProfileCard />
      {Object.entries(groups).map(([group, heading]) => {
        const items = menu.filter((item) => item.group === group);
        return (
          items.length > 0 && (
            <Section key={group} title={heading}>
              <Card>
                {items.map((item) => (
                  <MenuRow key={item.screen} {...item} />
                ))}
                {group === 'help' && <HelpLinks />}
              </Card>
            </Section>
          )
        );
      })}
      {profile && <Button kind="danger" label="Sign out" icon={LogOut} onPress={signOut} />}
      <Text kind="caption" tone="muted" centered>{`Version ${device.appVersion}`}</Text>
    </Screen>
  );
}
