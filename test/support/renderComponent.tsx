import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppProviders } from '../../src/store/AppProviders';
import { createTestDevice } from './testDevice';

/** Renders `element` with the app's services, language and theme, but without its screens. */
export function renderComponent(element: ReactElement, device = createTestDevice()) {
  render(element, { wrapper: props => <AppProviders services={device} {...props} /> });
}
