import { StyleSheet, View } from 'react-native';
import { useReachability } from '../hooks/useReachability';
import type { RouteProps } from '../navigation/routes';
import { space } from '../theme';
import {
  Button,
  Card,
  CircleAlertIcon,
  CircleCheckIcon,
  ListItem,
  Notice,
  Page,
  PageScroll,
  RadioTowerIcon,
  ShieldCheckIcon,
} from '../ui';

export function ReachabilityScreen({ navigation }: RouteProps<'Reachability'>) {
  const checks = useReachability();
  return (
    <Page title="Can I be reached?" onBack={navigation.goBack}>
      <PageScroll>
        {checks.every(({ isOk }) => isOk) ? (
          <Notice
            icon={ShieldCheckIcon}
            tone="success"
            title="Yes, you can"
            hint="Calls and messages reach this phone, also in your pocket."
          />
        ) : (
          <Notice
            icon={RadioTowerIcon}
            tone="warning"
            title="Not always"
            hint="Fix what is marked below, so that no customer is missed."
          />
        )}
        <Card list>
          {checks.map(({ title, isOk, detail, fix }) => (
            <View key={title} testID="check">
              <ListItem
                icon={isOk ? CircleCheckIcon : CircleAlertIcon}
                tone={isOk ? 'success' : 'warning'}
                title={title}
                detail={detail}
              />
              {!isOk && fix && <Button {...fix} aria-label={`${fix.label}: ${title}`} style={styles.fix} />}
            </View>
          ))}
        </Card>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  fix: { alignSelf: 'flex-start', marginBottom: space.sm, marginLeft: 68 },
});
