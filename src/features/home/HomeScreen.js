import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import {textVariants, useColors} from '../../theme';
import CategoryTab from './CategoryTab';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;

const TABS = [
  {name: 'Phrases', kind: 'phrase', icon: 'chatbubbles'},
  {name: 'Vocabulary', kind: 'word', icon: 'images'},
];

const HomeScreen = () => {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.textSecondary,
        // Resets React Navigation's weight, because the font family selects it.
        tabBarLabelStyle: [textVariants.captionBold, {fontWeight: 'normal'}],
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      }}>
      {TABS.map(({name, kind, icon}) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={CategoryTab}
          initialParams={{kind}}
          options={{
            tabBarAccessibilityLabel: name,
            tabBarIcon: ({focused}) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textSecondary'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default HomeScreen;
