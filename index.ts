import { createServices } from '@/lib/services/createServices';
import { registerApp } from '@/registerApp';

registerApp(createServices());
