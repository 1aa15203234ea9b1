use reqwest::{RequestBuilder, Response};
use slowlight_server::events::{Change, notify_change};

use super::{TestApp, WAIT_TIMEOUT};

pub struct EventStream {
    response: Response,
    buffer: String,
}

impl EventStream {
    /// Connects and consumes the `resync` event that starts every stream.
    pub async fn open(request: RequestBuilder) -> Self {
        let mut stream = Self { response: request.send().await.unwrap(), buffer: String::new() };
        assert_eq!(stream.read_event().await.unwrap(), "resync");
        stream
    }

    /// The data of the next event, or `None` once the server has ended the stream.
    pub async fn read_event(&mut self) -> Option<String> {
        tokio::time::timeout(WAIT_TIMEOUT, self.read_data_line()).await.expect("no event arrived")
    }

    /// Every event caused so far. Notifications arrive in order, so a `resync` sent now marks the end.
    pub async fn drain_events(&mut self, app: &TestApp) -> Vec<String> {
        notify_change(&app.state.pool, Change::Unknown).await.unwrap();
        let mut events = Vec::new();
        while let Some(event) = self.read_event().await.filter(|event| event != "resync") {
            events.push(event);
        }
        events
    }

    async fn read_data_line(&mut self) -> Option<String> {
        loop {
            while let Some(end_index) = self.buffer.find('\n') {
                let line: String = self.buffer.drain(..=end_index).collect();
                if let Some(data) = line.strip_prefix("data:") {
                    return Some(data.trim().to_owned());
                }
            }
            let chunk = self.response.chunk().await.unwrap()?;
            self.buffer.push_str(str::from_utf8(&chunk).unwrap());
        }
    }
}
