import { registerRootComponent } from 'expo';
import './global.css';
import '@/services/background-alerts';
import { App } from '@/app/app';
import { startCrashReports } from '@/services/crash-reports';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);
registerRootComponent(App);
