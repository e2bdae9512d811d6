import ErrorBoundary from '../components/ErrorBoundary.js';
import Header from '../components/Header.js';
import ScreenFrame from '../components/ScreenFrame.js';
import ShareButton from './navigation/ShareButton.js';

// What the stack and the tabs put around a screen.

export const header = (props) => (
  <Header {...props}>{props.options.isShared && <ShareButton route={props.route} />}</Header>
);

export const tabLayout = ({ navigation, children }) => (
  <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
);

export const screenLayout = (props) => (
  <ScreenFrame navigation={props.navigation}>{tabLayout(props)}</ScreenFrame>
);
