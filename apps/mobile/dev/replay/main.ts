import { runReplayCommand } from './runReplayCommand';

// npm runs a script in the workspace root, and passes the directory of the call as INIT_CWD.
runReplayCommand(process.argv.slice(2), process.env.INIT_CWD ?? process.cwd()).then(
  ({ unknownColumnNames }) => {
    if (unknownColumnNames.length > 0) {
      console.error(`replay: ignored unknown columns: ${unknownColumnNames.join(', ')}`);
    }
  },
  (error: Error) => {
    console.error(`replay: ${error.message.replaceAll('\n', ' ')}`);
    process.exitCode = 1;
  },
);
