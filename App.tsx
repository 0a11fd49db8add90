import { useState } from 'react';
import { Provider } from 'react-redux';
import { InterfaceProviders } from './src/components/common/InterfaceProviders';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/services';
import { createStore } from './src/store/createStore';

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <InterfaceProviders
          initialLanguage={services.operatingSystem.getLanguageTag()}
          crashReporter={services.crashReporter}
        >
          <RootNavigator />
        </InterfaceProviders>
      </Provider>
    </ServicesContext>
  );
}
