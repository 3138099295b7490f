import { requireChromium, requireGo, requirePostgres } from './prerequisites';

requireGo();
requireChromium();
void requirePostgres();
