import { launchChromium } from './support/browserEngine';
import { describeTranslatorPage } from './support/describeTranslatorPage';

describeTranslatorPage(launchChromium);
