import { dropPostgresTemplate } from '../support/templateDatabase';

afterAll(dropPostgresTemplate);
