import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { Provider as StoreProvider } from 'react-redux';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, store = services.store, children }) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

export function useServices() {
  return useContext(ServicesContext);
}
