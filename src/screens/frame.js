import ErrorBoundary from '../components/ErrorBoundary.js';
import Header from '../components/Header.js';

// What the stack and the tabs both put around a screen.

export const header = (props) => <Header {...props} />;

export const screenLayout = ({ navigation, children }) => (
  <ErrorBoundary navigation={navigation}>{children}</ErrorBoundary>
);
