import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from './baseApi';

/** Endpoints receive `services` as `extra`. Features add listeners by dispatching addListener. */
export function createStore(services) {
  return configureStore({
    reducer: { [baseApi.reducerPath]: baseApi.reducer },
    middleware: getDefaultMiddleware =>
      // The development checks walk every cached page on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createListenerMiddleware().middleware)
        .concat(baseApi.middleware),
  });
}
