import { Component } from 'react';
import Button from './Button.js';
import Message from './Message.js';
import Page from './Page.js';

/** Keeps an error inside its screen, with a way back. React offers this only to classes. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { navigation, children } = this.props;
    const { error } = this.state;
    if (!error) return children;
    return (
      <Page>
        <Message
          icon="warning"
          title="This screen ran into a problem"
          text={`Your progress is safe. (${error.message})`}
        >
          {navigation?.canGoBack() && (
            <Button label="Go back" onPress={() => navigation.goBack()} />
          )}
          <Button
            label="Try again"
            kind="secondary"
            onPress={() => this.setState({ error: null })}
          />
        </Message>
      </Page>
    );
  }
}
