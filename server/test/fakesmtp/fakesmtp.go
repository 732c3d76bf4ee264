// Package fakesmtp is an SMTP server on loopback that keeps the emails it receives.
package fakesmtp

import (
	"io"
	"net"
	"slices"
	"strings"
	"sync"
	"sync/atomic"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"

	"passfold/server/internal/mail"
)

// RejectedDomain is the domain whose mailboxes do not exist.
const RejectedDomain = "rejected.example"

// Email is one received email.
type Email struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	HTML    string `json:"html"`
}

// Server is a running SMTP server.
type Server struct {
	listener      net.Listener
	isUnavailable atomic.Bool

	mutex  sync.Mutex
	emails []Email
}

// Start listens on a free loopback port.
func Start() (*Server, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	server := &Server{listener: listener}
	smtpServer := smtp.NewServer(smtp.BackendFunc(server.newSession))
	smtpServer.EnableSMTPUTF8 = true
	go func() { _ = smtpServer.Serve(listener) }() // Serve returns when Close closes the listener.
	return server, nil
}

// Close stops listening.
func (s *Server) Close() error {
	return s.listener.Close()
}

// GetClientConfig returns the settings of a mail.Client that sends to this server.
func (s *Server) GetClientConfig() mail.Config {
	return mail.Config{
		Host:    "127.0.0.1",
		Port:    s.listener.Addr().(*net.TCPAddr).Port,
		TLSMode: "none",
		From:    "Passfold <no-reply@passfold.example>",
	}
}

// SetUnavailable starts or ends an outage.
func (s *Server) SetUnavailable(isUnavailable bool) {
	s.isUnavailable.Store(isUnavailable)
}

// ListEmails returns the emails to an address, or all when it is empty, newest first.
func (s *Server) ListEmails(address string) []Email {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	matches := []Email{}
	for _, email := range slices.Backward(s.emails) {
		if address == "" || email.To == address {
			matches = append(matches, email)
		}
	}
	return matches
}

func (s *Server) newSession(*smtp.Conn) (smtp.Session, error) {
	if s.isUnavailable.Load() {
		return nil, &smtp.SMTPError{Code: 421, EnhancedCode: smtp.EnhancedCode{4, 3, 2}, Message: "service not available"}
	}
	return &session{server: s}, nil
}

// session implements smtp.Session for emails with one recipient.
type session struct {
	server    *Server
	recipient string
}

func (*session) Mail(string, *smtp.MailOptions) error { return nil }
func (*session) Reset()                               {}
func (*session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, EnhancedCode: smtp.EnhancedCode{5, 1, 1}, Message: recipient + " does not exist"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(content io.Reader) error {
	envelope, err := enmime.ReadEnvelope(content)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.emails = append(s.server.emails, Email{
		To:      s.recipient,
		Subject: envelope.GetHeader("Subject"),
		Text:    strings.ReplaceAll(envelope.Text, "\r\n", "\n"),
		HTML:    envelope.HTML,
	})
	return nil
}
