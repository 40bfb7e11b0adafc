import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useRoute } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppText } from '../../src/components/AppText';
import { TabBar } from '../../src/navigation/TabBar';
import { renderScreen } from '../support/render';
import { startRuntime } from '../support/testRuntime';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

function RouteHeading() {
  return <AppText role="heading">{useRoute().name}</AppText>;
}

function ThreeTabs() {
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({ title: route.name, headerShown: false })}
    >
      <Tabs.Screen name="First" component={RouteHeading} />
      <Tabs.Screen name="Second" component={RouteHeading} />
      <Tabs.Screen name="Third" component={RouteHeading} />
    </Tabs.Navigator>
  );
}

test.each([
  ['Third', 'Second'],
  ['Second', 'First'],
])(
  'of the presses on %s and %s in one frame, the last wins',
  async (firstName, lastName) => {
    await renderScreen(await startRuntime(), ThreeTabs);

    await act(async () => {
      fireEvent.press(screen.getByLabelText(firstName));
      fireEvent.press(screen.getByLabelText(lastName));
    });

    expect(screen.getByRole('heading')).toHaveTextContent(lastName);
  },
);
