use std::{fs::File, io::SeekFrom, ops::Range, path::PathBuf, sync::Arc, time::Duration};

use anyhow::Context;
use axum::body::Body;
use clap::Args;
use futures_util::{StreamExt, TryStreamExt};
use object_store::{
    ClientOptions, GetOptions, GetResultPayload, ObjectStore, ObjectStoreExt, WriteMultipart, aws::AmazonS3Builder,
    local::LocalFileSystem, path::Path,
};
use tokio::io::{AsyncReadExt, AsyncSeekExt};
use tokio_util::io::{ReaderStream, StreamReader};
use url::Url;
use uuid::Uuid;

/// object_store reads a local file in chunks of 8 KiB, each in a blocking task of its own, which limits throughput.
const FILE_CHUNK_BYTES: usize = 256 * 1024;
const S3_MIN_PART_BYTES: usize = 5 << 20;
const S3_READ_TIMEOUT: Duration = Duration::from_secs(60);

#[derive(Args, Clone, Default)]
pub struct MediaConfig {
    /// Directory of uploaded files, unless S3_BUCKET is set
    #[arg(long, env, default_value = "data/media")]
    pub media_directory: PathBuf,
    /// S3 bucket of uploaded files
    #[arg(long, env, requires_all = ["s3_access_key_id", "s3_secret_access_key"])]
    s3_bucket: Option<String>,
    /// Region of the bucket
    #[arg(long, env, default_value = "us-east-1")]
    s3_region: String,
    /// URL of an S3-compatible service other than AWS
    #[arg(long, env)]
    s3_endpoint: Option<Url>,
    /// Access key that may read, write, list and delete in the bucket
    #[arg(long, env, hide_env_values = true, requires = "s3_bucket")]
    s3_access_key_id: Option<String>,
    /// Secret of that access key
    #[arg(long, env, hide_env_values = true, requires = "s3_bucket")]
    s3_secret_access_key: Option<String>,
}

impl MediaConfig {
    pub fn from_directory(media_directory: PathBuf) -> Self {
        Self { media_directory, ..Self::default() }
    }
}

/// Objects in a local directory or an S3 bucket, each at the key `<media_id>/<name>`.
#[derive(Clone)]
pub struct MediaStore {
    objects: Arc<dyn ObjectStore>,
    /// The size of the parts in which an upload is buffered and written.
    part_bytes: usize,
}

impl MediaStore {
    pub(crate) fn new(config: &MediaConfig) -> anyhow::Result<Self> {
        let Some(bucket) = &config.s3_bucket else {
            let directory = &config.media_directory;
            std::fs::create_dir_all(directory)
                .with_context(|| format!("cannot create MEDIA_DIRECTORY {}", directory.display()))?;
            let objects = LocalFileSystem::new_with_prefix(directory)?.with_automatic_cleanup(true);
            return Ok(Self { objects: Arc::new(objects), part_bytes: FILE_CHUNK_BYTES });
        };
        // The default limit of 30 s covers the whole response, and would abort a large download to a phone.
        let client_options = ClientOptions::new().with_timeout_disabled().with_read_timeout(S3_READ_TIMEOUT);
        // Without explicit credentials, object_store would query the instance metadata address.
        let mut builder = AmazonS3Builder::new()
            .with_client_options(client_options)
            .with_bucket_name(bucket)
            .with_region(&config.s3_region)
            .with_access_key_id(config.s3_access_key_id.as_ref().context("S3_ACCESS_KEY_ID is not set")?)
            .with_secret_access_key(config.s3_secret_access_key.as_ref().context("S3_SECRET_ACCESS_KEY is not set")?);
        if let Some(endpoint) = &config.s3_endpoint {
            builder = builder.with_endpoint(endpoint.as_str()).with_allow_http(endpoint.scheme() == "http");
        }
        Ok(Self { objects: Arc::new(builder.build()?), part_bytes: S3_MIN_PART_BYTES })
    }

    pub(super) async fn write_object(&self, media_id: Uuid, name: &str, bytes: Vec<u8>) -> anyhow::Result<()> {
        self.objects.put(&get_key(media_id, name), bytes.into()).await?;
        Ok(())
    }

    pub(super) async fn create_writer(&self, media_id: Uuid, name: &str) -> anyhow::Result<WriteMultipart> {
        let upload = self.objects.put_multipart(&get_key(media_id, name)).await?;
        Ok(WriteMultipart::new_with_chunk_size(upload, self.part_bytes))
    }

    pub(super) async fn get_size_bytes(&self, media_id: Uuid, name: &str) -> anyhow::Result<u64> {
        Ok(self.objects.head(&get_key(media_id, name)).await?.size)
    }

    pub(super) async fn stream_range(&self, media_id: Uuid, name: &str, range: Range<u64>) -> anyhow::Result<Body> {
        let options = GetOptions::new().with_range(Some(range.clone()));
        match self.objects.get_opts(&get_key(media_id, name), options).await?.payload {
            GetResultPayload::Stream(chunks) => Ok(Body::from_stream(chunks)),
            GetResultPayload::File(file, _) => {
                let mut file = tokio::fs::File::from_std(file);
                file.seek(SeekFrom::Start(range.start)).await?;
                Ok(Body::from_stream(ReaderStream::with_capacity(file.take(range.end - range.start), FILE_CHUNK_BYTES)))
            }
        }
    }

    /// Opens an object for blocking reads. An S3 object is first copied to a temporary file.
    pub(super) async fn open_file(&self, media_id: Uuid, name: &str) -> anyhow::Result<File> {
        match self.objects.get(&get_key(media_id, name)).await?.payload {
            GetResultPayload::File(file, _) => Ok(file),
            GetResultPayload::Stream(chunks) => {
                let mut file = tokio::fs::File::from_std(tempfile::tempfile()?);
                tokio::io::copy_buf(&mut StreamReader::new(chunks), &mut file).await?;
                file.rewind().await?;
                Ok(file.into_std().await)
            }
        }
    }

    pub(super) async fn delete_objects(&self, media_id: Uuid) -> anyhow::Result<()> {
        let keys = self.objects.list(Some(&media_id.to_string().into())).map_ok(|object| object.location);
        self.objects.delete_stream(keys.boxed()).try_collect::<Vec<_>>().await?;
        Ok(())
    }
}

fn get_key(media_id: Uuid, name: &str) -> Path {
    format!("{media_id}/{name}").into()
}
