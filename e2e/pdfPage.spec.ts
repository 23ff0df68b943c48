import { launchChromium } from './support/browserEngine';
import { describePdfPage } from './support/describePdfPage';

describePdfPage(launchChromium);
