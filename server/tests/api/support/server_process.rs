use std::{
    fs::{self, File},
    path::Path,
    process::ExitStatus,
};

use slowlight_fakes::{MAIL_FROM, RAISED_RATE_LIMIT, SECRET_KEY};
use tempfile::TempDir;
use tokio::process::{Child, Command};
use url::Url;

use super::{SmtpServer, TestDatabase, wait_until};

const LOG_FILE_NAME: &str = "server.log";

/// The production binary on a free loopback port. It is killed when dropped.
pub struct ServerProcess {
    pub url: Url,
    child: Child,
    directory: TempDir,
}

/// `slowlight-server serve` with a complete, valid environment.
pub fn create_serve_command(database: &TestDatabase, smtp_server: &SmtpServer, media_directory: &Path) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_slowlight-server"));
    command
        .arg("serve")
        .env_remove("RUST_LOG")
        .env("DATABASE_URL", &database.config.database_url)
        .env("DATABASE_POOL_SIZE", database.config.database_pool_size.to_string())
        .env("HOST", "127.0.0.1")
        .env("PORT", "0")
        .env("PUBLIC_URL", "https://api.example.com")
        .env("SECRET_KEY", SECRET_KEY)
        .env("SMTP_URL", &smtp_server.url)
        .env("MAIL_FROM", MAIL_FROM)
        .env("MEDIA_DIRECTORY", media_directory)
        .env("HOURLY_WRITES_PER_IP", RAISED_RATE_LIMIT.to_string())
        .env("HOURLY_HOLDS_PER_IP", RAISED_RATE_LIMIT.to_string())
        .env("DAILY_FORMS_PER_IP", RAISED_RATE_LIMIT.to_string())
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn start(database: &TestDatabase, smtp_server: &SmtpServer) -> Self {
        let directory = TempDir::new().unwrap();
        let log_file = File::create(directory.path().join(LOG_FILE_NAME)).unwrap();
        let child = create_serve_command(database, smtp_server, directory.path()).stdout(log_file).spawn().unwrap();
        wait_until(async || find_listen_url(&directory).is_some()).await;
        Self { url: find_listen_url(&directory).unwrap(), child, directory }
    }

    pub fn read_log(&self) -> String {
        read_log_file(&self.directory)
    }

    /// Sends a signal such as `TERM` or `KILL`, and waits for the process to exit.
    pub async fn stop_with_signal(&mut self, signal_name: &str) -> ExitStatus {
        let script = format!("kill -s {signal_name} {}", self.child.id().unwrap());
        assert!(Command::new("sh").args(["-c", &script]).status().await.unwrap().success());
        self.child.wait().await.unwrap()
    }
}

fn read_log_file(directory: &TempDir) -> String {
    fs::read_to_string(directory.path().join(LOG_FILE_NAME)).unwrap()
}

fn find_listen_url(directory: &TempDir) -> Option<Url> {
    let log = read_log_file(directory);
    let (url, _) = log.split_once("listening on ")?.1.split_once('\n')?;
    url.parse().ok()
}
