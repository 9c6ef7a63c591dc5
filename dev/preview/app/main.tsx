import '../fonts.css';
import './app.css';
import { App } from '../../../App';
import { renderPage } from '../renderPage';
import { createPreview } from './createPreview';

const { services, simulation } = createPreview();
window.simulation = simulation;
// The app follows the system's language until it has stored one.
document.documentElement.lang = services.deviceInfo.languageCodes[0] ?? 'en';
renderPage(<App services={services} />);
