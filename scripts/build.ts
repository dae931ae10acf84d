import { buildServer, buildWebApp } from './builds';

buildServer();
buildWebApp();
