export { RunConsoleScreen as default } from '../../../../features/runs/run-console-screen';
