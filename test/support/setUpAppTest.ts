import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The first render transforms React Native's lazily required modules.
jest.setTimeout(120_000);
