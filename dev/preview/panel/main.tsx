import '../fonts.css';
import './page.css';
import './controls.css';
import { renderPage } from '../renderPage';
import { PreviewPage } from './PreviewPage';

renderPage(<PreviewPage />);
