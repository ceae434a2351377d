import {Text} from 'react-native';
import RootSiblings from 'react-native-root-siblings';

/** Shows a toast until the test ends, so a slow test cannot miss it and no timer outlives it. */
const staticToast = {
  durations: {SHORT: Infinity, LONG: Infinity},
  show: (message: string) =>
    new RootSiblings(<Text accessibilityRole="alert">{message}</Text>),
  hide: (toast: RootSiblings) => toast.destroy(),
};

export default staticToast;
