import axios, { type AxiosAdapter } from 'axios';

import { runQuery, startServerProcess, type ServerProcess } from '../../serverTesting';

const sendHttpRequest = axios.getAdapter('http');

/** Two server processes on one database, one of which is killed again and again. */
export class ServerCluster {
  requestCount = 0;

  private constructor(
    private readonly databaseUrl: string,
    private readonly stableProcess: ServerProcess,
    private crashingProcess: ServerProcess,
  ) {}

  static async start(databaseUrl: string): Promise<ServerCluster> {
    const [stableProcess, crashingProcess] = await Promise.all([
      startServerProcess(databaseUrl),
      startServerProcess(databaseUrl),
    ]);
    return new ServerCluster(databaseUrl, stableProcess, crashingProcess);
  }

  get url(): string {
    return this.stableProcess.url;
  }

  /** Alternates between the processes, as a load balancer does. */
  readonly httpAdapter: AxiosAdapter = (config) => {
    this.requestCount += 1;
    const { url } = this.requestCount % 2 === 0 ? this.stableProcess : this.crashingProcess;
    return sendHttpRequest({ ...config, baseURL: url, proxy: false });
  };

  /** Its running requests fail. New ones go to the other process until the replacement listens. */
  async killAndReplaceProcess(): Promise<void> {
    const killedProcess = this.crashingProcess;
    this.crashingProcess = this.stableProcess;
    await killedProcess.stop('SIGKILL');
    this.crashingProcess = await startServerProcess(this.databaseUrl);
  }

  /** Ends every other connection to this database, and resolves to their number. */
  async terminateConnections(): Promise<number> {
    const rows = await runQuery(
      this.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND application_name = 'tankside'
         AND pid <> pg_backend_pid()`,
    );
    return rows.length;
  }

  async stop(): Promise<void> {
    await Promise.all([this.stableProcess.stop(), this.crashingProcess.stop()]);
  }
}
