import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Preview } from './src/Preview';

// Social sign-in ends by loading the preview in a popup, which only passes its URL to the opener.
if (maybeCompleteAuthSession().type === 'failed' || !window.opener) registerRootComponent(Preview);
