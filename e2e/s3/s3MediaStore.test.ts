import { createS3MediaStore } from '../../apps/api/src/adapters/s3MediaStore';
import { describeMediaStore } from '../../apps/api/test/support/mediaStoreSuite';

const bucket = process.env.S3_BUCKET;
const endpoint = process.env.S3_ENDPOINT;
if (!bucket || !endpoint) throw new Error('S3_BUCKET and S3_ENDPOINT must name an existing bucket for test objects');

await describeMediaStore('S3 MediaStore', createS3MediaStore(bucket, endpoint));
