import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import type { Feature } from '../../shell/feature';
import { UploadPages } from './upload-pages';

export const uploads: Feature = {
  pages: [{ path: 'uploads', title: 'Uploads', icon: UploadIcon, access: 'editor', Component: UploadPages }],
};
