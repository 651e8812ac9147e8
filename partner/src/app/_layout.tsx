export { AppShell as default, CrashScreen as ErrorBoundary } from '@chef-hire/kit/shell';
